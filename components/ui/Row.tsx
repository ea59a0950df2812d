import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { Icon, IconDisc } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { colors, radius, size, space, type Tone } from '@/constants/theme';
import { haptic } from '@/services/haptics';

const RADIO = 22;

type RowProps = {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Text at the right. */
  value?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** Makes the row one of several choices. */
  selected?: boolean;
  disabled?: boolean;
  onPress?: () => void;
};

export function Row({
  title,
  detail,
  icon,
  tone,
  value,
  trailing,
  selected,
  disabled,
  onPress,
}: RowProps) {
  const isChoice = selected !== undefined;
  const mark = isChoice ? (
    <RadioMark selected={selected} />
  ) : (
    onPress && <Icon name="forward" size={18} color="outline" />
  );
  const content = (
    <>
      {icon && <IconDisc name={icon} tone={tone} />}
      <Column grow gap="xxs">
        <Text color={tone === 'danger' ? 'danger' : 'text'}>{title}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </Column>
      {value ? (
        <Text variant="secondary" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ?? mark}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

function RadioMark({ selected }: { selected: boolean }) {
  return <View style={[styles.radio, selected && styles.radioChosen]} />;
}

type SwitchRowProps = Pick<RowProps, 'title' | 'detail' | 'icon' | 'disabled'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps) {
  function toggle(next: boolean) {
    haptic.select();
    onChange(next);
  }
  const control = (
    <Switch
      aria-label={row.title}
      value={value}
      disabled={disabled}
      color={colors.brand}
      onValueChange={toggle}
      hitSlop={space.md}
    />
  );
  return <Row {...row} trailing={control} />;
}

/** Rows on one card, with hairlines between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.hairline} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: radius.card, backgroundColor: colors.card },
  hairline: { height: 1, marginHorizontal: space.card, backgroundColor: colors.hairline },
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.card,
    paddingVertical: space.sm,
  },
  radio: {
    width: RADIO,
    height: RADIO,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  radioChosen: { borderWidth: 7, borderColor: colors.brand },
  value: { maxWidth: '50%', textAlign: 'right' },
});
