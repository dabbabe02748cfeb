import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { StatusView } from '../../../components/ui/StatusView';
import { goBack } from '../../navigation/goBack';

export function NotFoundScreen() {
  return (
    <ScrollScreen leading="none">
      <StatusView
        icon="compass-outline"
        title="We can’t find that page"
        message="The link may be mistyped or out of date."
        action={{ label: 'Back to Hemlore', onPress: goBack }}
      />
    </ScrollScreen>
  );
}
