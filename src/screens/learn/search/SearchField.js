import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { AppTextInput } from '../../../components/forms/AppTextInput';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { useIsSingleColumn } from '../../../components/windowLayout';
import { COLORS, RADII, SHADOWS, SPACING, TONES } from '../../../constants/theme';
import { useLocale } from '../../../i18n/LocaleProvider';

const FIELD_HEIGHT = 46;
const MAX_QUERY_LENGTH = 80;

function usePlaceholder() {
  const { t } = useTranslation();
  const { language } = useLocale();
  if (language === 'de') return t('learn.search.title');
  return t('learn.search.placeholder', { language: t(`common.languageNames.${language}`) });
}

export function SearchField({ query, onChangeQuery, autoFocus }) {
  const { t } = useTranslation();
  const label = usePlaceholder();
  // The placeholder of an input cannot wrap.
  const placeholder = useIsSingleColumn() ? t('learn.search.title') : label;
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, isFocused && styles.focusedField]}>
      <Icon name="magnify" color={COLORS.secondaryText} />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={query}
        onChangeText={onChangeQuery}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          tone="grey"
          label={t('learn.search.clear')}
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}

/** A button that looks like an empty `SearchField`. */
export function SearchButton({ onPress }) {
  const placeholder = usePlaceholder();

  return (
    <Touchable onPress={onPress} style={styles.field}>
      <Icon name="magnify" color={COLORS.secondaryText} />
      <AppText color="secondary" style={styles.placeholder}>
        {placeholder}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: FIELD_HEIGHT,
    paddingStart: 14,
    paddingEnd: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.surface,
    ...SHADOWS.card,
  },
  focusedField: { borderColor: TONES.blue.color },
  input: { flex: 1, minWidth: 0, minHeight: FIELD_HEIGHT },
  placeholder: { flex: 1, paddingVertical: SPACING.xs },
});
