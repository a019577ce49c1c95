import { Icon, type IconName } from '@/components/ui/Icon';
import type { WeatherCondition } from '@/services/api/generated';
import { weatherColors } from '@/theme';

type IconStyle = { name: IconName; color: string };

const DAY_ICONS: Record<WeatherCondition, IconStyle> = {
  clear: { name: 'sunny', color: weatherColors.sun },
  partlyCloudy: { name: 'partly-sunny', color: weatherColors.sun },
  cloudy: { name: 'cloudy', color: weatherColors.cloud },
  fog: { name: 'reorder-four', color: weatherColors.cloud },
  drizzle: { name: 'rainy', color: weatherColors.cloud },
  rain: { name: 'rainy', color: weatherColors.cloud },
  sleet: { name: 'snow', color: weatherColors.cloud },
  snow: { name: 'snow', color: weatherColors.precipitation },
  thunderstorm: { name: 'thunderstorm', color: weatherColors.cloud },
};

const NIGHT_ICONS: Record<WeatherCondition, IconStyle> = {
  ...DAY_ICONS,
  clear: { name: 'moon', color: weatherColors.moon },
  partlyCloudy: { name: 'cloudy-night', color: weatherColors.moon },
};

const UNKNOWN_ICON: IconStyle = { name: 'thermometer-outline', color: weatherColors.cloud };

type ConditionIconProps = {
  condition: WeatherCondition | undefined;
  isNight?: boolean;
  size: number;
};

export function ConditionIcon({ condition, isNight, size }: ConditionIconProps) {
  const icons = isNight ? NIGHT_ICONS : DAY_ICONS;
  return <Icon size={size} {...(condition ? icons[condition] : UNKNOWN_ICON)} />;
}
