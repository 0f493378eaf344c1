// Each style sheet declares one file per script with a unicode-range, so a browser downloads only
// the scripts that a page uses.
import '@fontsource-variable/inter/wght.css';
import '@fontsource/jetbrains-mono/500.css';
import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

document.fonts.add(new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`));
