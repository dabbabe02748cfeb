import { REPORT_REASONS, type ModerationAction, type ReportGroup } from '@hemlore/contract';
import { View } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { Surface } from '../../../components/ui/Surface';
import { Typography } from '../../../components/ui/Typography';
import { useAccount } from '../../auth/useAccount';
import { formatRelativeTime } from '../../format/dates';
import { joinDetails } from '../../format/labels';
import { formatCount, formatNumber } from '../../format/numbers';
import { layout } from '../../styles/layout';
import { useCurrentTime } from '../../time/useClock';
import { ModerationButton } from './ModerationButton';
import { REPORT_REASON_LABELS } from './reportLabels';
import { ReportTargetPreview } from './ReportTargetPreview';

const PAST_ACTION_LABELS: Record<ModerationAction, string> = {
  hide: 'Hidden',
  dismiss: 'Dismissed',
  restore: 'Restored',
};

function formatHandle(handle: string | null): string {
  return handle === null ? 'a former member' : `@${handle}`;
}

export function ReportGroupCard({ group }: { group: ReportGroup }) {
  const currentTime = useCurrentTime();
  const { lastAction, reasonCounts } = group;
  const isOwnContent = useAccount().id === group.owner?.id;
  const actions: ModerationAction[] = group.status === 'open' ? ['dismiss', 'hide'] : ['restore'];

  return (
    <Surface role="article" style={layout.stack}>
      <ReportTargetPreview group={group} />
      <View style={layout.wrap}>
        {REPORT_REASONS.map((reason) => {
          const count = reasonCounts[reason];
          if (!count) return null;
          const label = joinDetails(REPORT_REASON_LABELS[reason], count > 1 ? formatNumber(count) : null);
          return <Badge key={reason} variant="tonal" icon="flag" label={label} />;
        })}
      </View>
      {group.notes.length > 0 && (
        <Surface variant="recessed" style={layout.stack}>
          {group.notes.map((note) => (
            <View key={note.reportId}>
              <Typography variant="secondary">{note.text}</Typography>
              <Typography variant="caption" colour="textSubtle">
                {isOwnContent ? 'Name withheld, as this is about you' : `From ${formatHandle(note.reporterHandle)}`}
              </Typography>
            </View>
          ))}
        </Surface>
      )}
      <View>
        <Typography variant="caption" colour="textSubtle">
          {joinDetails(formatCount(group.reportCount, 'report'), formatRelativeTime(group.createdAt, currentTime))}
        </Typography>
        {lastAction && (
          <Typography variant="caption" colour="textSubtle">
            {joinDetails(
              `${PAST_ACTION_LABELS[lastAction.action]} by ${formatHandle(lastAction.moderatorHandle)}`,
              formatRelativeTime(lastAction.createdAt, currentTime),
            )}
          </Typography>
        )}
      </View>
      <View style={layout.row}>
        {actions.map((action) => (
          <ModerationButton key={`${group.id}:${action}`} reportId={group.id} action={action} />
        ))}
      </View>
    </Surface>
  );
}
