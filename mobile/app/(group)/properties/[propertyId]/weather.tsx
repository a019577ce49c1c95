import { PropertyLoader } from '@/components/property/PropertyLoader';
import { WeatherDetail } from '@/components/weather/WeatherDetail';

export default function WeatherScreen() {
  return (
    <PropertyLoader title="Weather">
      {(property) => <WeatherDetail property={property} />}
    </PropertyLoader>
  );
}
