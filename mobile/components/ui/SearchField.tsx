import { StyleSheet, View } from 'react-native';
import { layout } from '../../src/styles/layout';
import { spacing } from '../../src/styles/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, useInputBoxStyles, type InputBoxProps } from './InputBox';
import { PressableScale } from './PressableScale';
import { Typography } from './Typography';

const searchIcon = <Icon name="search" colour="textSubtle" />;

interface SearchFieldProps extends Omit<InputBoxProps, 'leading' | 'trailing'> {
  value: string;
  onChangeText: (text: string) => void;
  /** The accessible name. */
  label?: string;
}

export function SearchField({ label = 'Search', ...inputProps }: SearchFieldProps) {
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={searchIcon}
      trailing={
        inputProps.value !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              icon="close-circle"
              label="Clear search"
              variant="plain"
              colour="textSubtle"
              onPress={() => inputProps.onChangeText('')}
            />
          </View>
        )
      }
      {...inputProps}
    />
  );
}

/** A button with the appearance of a `SearchField`, for opening a search screen. */
export function SearchFieldButton({ placeholder, onPress }: { placeholder: string; onPress: () => void }) {
  const inputBoxStyles = useInputBoxStyles();
  return (
    <PressableScale aria-label={`Search: ${placeholder}`} onPress={() => onPress()} style={inputBoxStyles.box}>
      {searchIcon}
      <Typography colour="textSubtle" numberOfLines={1} style={layout.shrink}>
        {placeholder}
      </Typography>
    </PressableScale>
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -spacing.md } });
