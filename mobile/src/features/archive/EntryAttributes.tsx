import { MAKER_KINDS, type ArchiveEntry } from '@hemlore/contract';
import { View } from 'react-native';
import { AttributeRow, ColoursAttributeRow } from '../../../components/AttributeRow';
import { CATEGORY_LABELS } from '../../format/labels';
import { UNDATED_LABEL } from './entryLabels';
import { getMakerPath, MAKER_KIND_DETAILS } from './makers';

export function EntryAttributes({ entry }: { entry: ArchiveEntry }) {
  return (
    <View>
      {MAKER_KINDS.map((kind) => {
        const name = entry[kind];
        return (
          name && (
            <AttributeRow
              key={kind}
              label={MAKER_KIND_DETAILS[kind].label}
              value={name}
              path={getMakerPath(kind, name)}
            />
          )
        );
      })}
      <AttributeRow label="Date" value={entry.yearOrSeason ?? UNDATED_LABEL} />
      <AttributeRow label="Category" value={CATEGORY_LABELS[entry.category]} />
      <ColoursAttributeRow colours={entry.colours} />
    </View>
  );
}
