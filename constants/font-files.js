import ionicons from '@/assets/fonts/Ionicons.ttf';
import Montserrat_600SemiBold from '@/assets/fonts/Montserrat_600SemiBold.ttf';
import Montserrat_700Bold from '@/assets/fonts/Montserrat_700Bold.ttf';

/** By font family. `npm run fonts` makes the files. */
export const FONT_FILES = { ionicons, Montserrat_600SemiBold, Montserrat_700Bold };
