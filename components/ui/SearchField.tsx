import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Layout';
import { colors, radius, size, space, typeStyles } from '@/constants/theme';
import { useTypingLocked } from '@/hooks/useTypingLocked';

const LONGEST_SEARCH = 100;

type SearchFieldProps = {
  label: string;
  value: string;
  onChange: (text: string) => void;
};

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const isLocked = useTypingLocked();
  return (
    <Inline style={styles.box}>
      <Icon name="search" size={20} />
      <TextInput
        aria-label={label}
        placeholder={isLocked ? t('common.typingLocked') : label}
        placeholderTextColor={colors.textSoft}
        value={value}
        onChangeText={onChange}
        editable={!isLocked}

        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LONGEST_SEARCH}
        style={styles.input}
      />
      {value ? (
        <IconButton
          icon="close"
          color="textSoft"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      ) : null}
    </Inline>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: space.md, borderRadius: radius.button, backgroundColor: colors.card },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    fontSize: typeStyles.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
