import { SourceSerif4_400Regular_Italic } from '@expo-google-fonts/source-serif-4/400Regular_Italic';
import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import { SourceSerif4_700Bold } from '@expo-google-fonts/source-serif-4/700Bold';

export const fontFiles = {
  SerifItalic: SourceSerif4_400Regular_Italic,
  SerifSemiBold: SourceSerif4_600SemiBold,
  SerifBold: SourceSerif4_700Bold,
};
