import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { StatusView } from '../../../components/ui/StatusView';
import { useGoBack } from '../../navigation/useGoBack';

export function NotFoundScreen() {
  const goBack = useGoBack();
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
