// Gives the app its palette, and dresses Paper's components in it so that no default purple shows.
import { useMemo } from 'react';
import { configureFonts, MD3DarkTheme, MD3LightTheme, ThemeProvider } from 'react-native-paper';
import { corner, FONT, PaletteContext, PALETTES } from '../theme';

function paperThemeFor(scheme) {
  const palette = PALETTES[scheme];
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    roundness: corner.control,
    fonts: configureFonts({
      config: { fontFamily: FONT[400], fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      secondaryContainer: palette.primaryTint,
      onSecondaryContainer: palette.text,
      background: palette.card,
      surface: palette.card,
      onSurface: palette.text,
      onSurfaceVariant: palette.secondary,
      outline: palette.inputBorder,
      error: palette.bad,
    },
  };
}

export function Themed({ scheme, children }) {
  const paperTheme = useMemo(() => paperThemeFor(scheme), [scheme]);
  return (
    <PaletteContext value={PALETTES[scheme]}>
      <ThemeProvider theme={paperTheme}>{children}</ThemeProvider>
    </PaletteContext>
  );
}
