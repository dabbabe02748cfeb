import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from '../src/styles/layout';
import { OutfitCollage, type CollagePiece } from './OutfitCollage';
import { Surface } from './ui/Surface';
import { Typography } from './ui/Typography';

interface OutfitPreviewProps {
  pieces: readonly CollagePiece[];
  name: string;
  details: string;
  captionStyle?: StyleProp<ViewStyle>;
  /** Absolutely positioned overlays. */
  children?: ReactNode;
}

/** The non-interactive content of an outfit card. */
export function OutfitPreview({ pieces, name, details, captionStyle, children }: OutfitPreviewProps) {
  return (
    <Surface style={layout.stack}>
      <OutfitCollage pieces={pieces} />
      <View style={captionStyle}>
        <Typography variant="heading" numberOfLines={2}>
          {name}
        </Typography>
        <Typography variant="caption" colour="textSubtle" numberOfLines={1}>
          {details}
        </Typography>
      </View>
      {children}
    </Surface>
  );
}
