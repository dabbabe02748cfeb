import { PlayfairDisplay_700Bold } from '@expo-google-fonts/playfair-display/700Bold';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import { Roboto_800ExtraBold } from '@expo-google-fonts/roboto/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { FONT_FAMILIES } from '../styles/typeScale';

const FONT_SOURCES = {
  [FONT_FAMILIES.medium]: Roboto_500Medium,
  [FONT_FAMILIES.bold]: Roboto_700Bold,
  [FONT_FAMILIES.extraBold]: Roboto_800ExtraBold,
  [FONT_FAMILIES.serif]: PlayfairDisplay_700Bold,
  ...Ionicons.font,
};

/** Loads the fonts and returns `true` once loading has settled. After a failure, text uses the system font. */
export function useBundledFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || error !== null;
}
