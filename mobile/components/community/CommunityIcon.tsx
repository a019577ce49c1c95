import { IconTile } from '@/components/ui/IconTile';
import { useTheme } from '@/theme';

export function CommunityIcon() {
  const { colors } = useTheme();
  return <IconTile icon="trail-sign" color={colors.accentGreen} />;
}
