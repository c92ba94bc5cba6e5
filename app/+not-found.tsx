import { MissingScreen } from '@/components/navigation/MissingScreen';

export default function NotFoundRoute() {
  return <MissingScreen title="There is no such page" message="The link may be mistyped or out of date." />;
}
