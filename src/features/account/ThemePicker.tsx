import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { createThemedStyles, ThemeContext } from '../../ui/theme';
import { darkTheme, lightTheme, spacing } from '../../ui/tokens';
import { usePreference } from '../preferences/usePreference';

const THEME_OPTIONS = [
  { name: 'system', samples: [lightTheme, darkTheme] },
  { name: 'light', samples: [lightTheme] },
  { name: 'dark', samples: [darkTheme] },
] as const;

/** A miniature sheet in the colours of the nearest `ThemeContext`. */
function ThemeSample({ solfa }: { solfa: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.sample}>
      <Text variant="solfa" size={15} maxFontScale={1} numberOfLines={1}>
        {solfa}
      </Text>
      <View style={styles.sampleButton} />
    </View>
  );
}

export function ThemePicker(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();
  const [theme, setTheme] = usePreference('theme');
  return (
    <View
      role="radiogroup"
      aria-label={t('account.theme.label')}
      style={styles.options}
    >
      {THEME_OPTIONS.map(({ name, samples }) => (
        <Card
          key={name}
          role="radio"
          aria-label={t(`account.theme.${name}`)}
          aria-checked={name === theme}
          isSelected={name === theme}
          isPadded={false}
          style={styles.option}
          onPress={() => {
            haptics.trigger('selection');
            setTheme(name);
          }}
        >
          <View aria-hidden style={styles.samples}>
            {samples.map((sample, index) => (
              <ThemeContext key={index} value={sample}>
                <ThemeSample solfa={samples.length > 1 ? 'd :r' : 'd :r :m'} />
              </ThemeContext>
            ))}
          </View>
          <Text
            variant="label"
            maxFontScale={1.35}
            align="center"
            numberOfLines={1}
          >
            {t(`account.theme.${name}`)}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  options: { flexDirection: 'row', gap: spacing.sm },
  option: { flex: 1, gap: spacing.sm, padding: 6, paddingBottom: 10 },
  samples: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.borderHighlight,
  },
  sample: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.margin,
    backgroundColor: colors.background,
  },
  sampleButton: {
    width: '55%',
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.primary,
  },
}));
