import type { IconName } from '@/components/ui/Icon';
import type { GuideKind } from '@/services/api/generated';
import type { Colors } from '@/theme';

type GuideKindDetails = { label: string; icon: IconName; color: keyof Colors };

export const GUIDE_KIND_DETAILS: Record<GuideKind, GuideKindDetails> = {
  checkin: { label: 'Check-in', icon: 'log-in', color: 'accentGreen' },
  checkout: { label: 'Check-out', icon: 'log-out', color: 'accentBlue' },
  open: { label: 'Opening up', icon: 'sunny', color: 'accentOrange' },
  close: { label: 'Closing up', icon: 'snow', color: 'accentTeal' },
  storm: { label: 'Storm', icon: 'thunderstorm', color: 'accentPurple' },
  custom: { label: 'Something else', icon: 'book', color: 'accentPink' },
};

export const GUIDE_KINDS = Object.keys(GUIDE_KIND_DETAILS) as GuideKind[];

export function getDefaultTitle(kind: GuideKind): string {
  return kind === 'custom' ? '' : GUIDE_KIND_DETAILS[kind].label;
}
