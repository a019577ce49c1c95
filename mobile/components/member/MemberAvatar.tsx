import { Avatar } from '@/components/ui/Avatar';
import { useMembers } from '@/hooks/useMembers';

type MemberAvatarProps = { userId: string; name: string; size?: number };

/** The avatar of someone in the current group. A person who has left it shows as initials. */
export function MemberAvatar({ userId, ...avatarProps }: MemberAvatarProps) {
  const { data: members } = useMembers();
  return (
    <Avatar url={members?.find((member) => member.userId === userId)?.avatarUrl} {...avatarProps} />
  );
}
