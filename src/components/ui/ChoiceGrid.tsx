import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CELL_PADDING = 3;
// Five columns leave no room for more on a 320-point screen.
const MAXIMUM_TILE_FONT_SCALE = 1.2;

interface Choice<Value> {
  value: Value;
  label: string;
  /** Disables the choice, and is shown below its label. */
  unavailableReason?: string;
}

interface ChoiceGridProps<Value> {
  label: string;
  choices: Choice<Value>[];
  value: NoInfer<Value> | null | undefined;
  columnCount: number;
  onChange(value: NoInfer<Value>): void;
}

/** Equal tiles for choosing one short figure, such as a year or a time. */
export function ChoiceGrid<Value extends string | number>({
  label,
  choices,
  value,
  columnCount,
  onChange,
}: ChoiceGridProps<Value>) {
  function renderChoice({ unavailableReason, ...choice }: Choice<Value>) {
    const isSelected = choice.value === value;
    const isDisabled = unavailableReason !== undefined;
    const enabledColor = isSelected ? 'onAccent' : 'text';
    return (
      <View
        key={choice.value}
        style={[styles.cell, { width: `${100 / columnCount}%` }]}
      >
        <Touchable
          role="radio"
          aria-label={
            isDisabled ? `${choice.label}, ${unavailableReason}` : choice.label
          }
          aria-checked={isSelected}
          disabled={isDisabled}
          onPress={() => onChange(choice.value)}
          style={[
            styles.tile,
            isSelected && styles.selected,
            isDisabled && styles.unavailable,
          ]}
        >
          <Text
            variant={columnCount > 4 ? 'label' : 'bodyStrong'}
            color={isDisabled ? 'textTertiary' : enabledColor}
            maxFontSizeMultiplier={MAXIMUM_TILE_FONT_SCALE}
            hasFigures
          >
            {choice.label}
          </Text>
          {isDisabled && (
            <Text
              variant="micro"
              color="textTertiary"
              maxFontSizeMultiplier={MAXIMUM_TILE_FONT_SCALE}
            >
              {unavailableReason}
            </Text>
          )}
        </Touchable>
      </View>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {choices.map(renderChoice)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  tile: {
    flexGrow: 1,
    minHeight: sizes.touchTarget + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  // Stays legible, because its reason says why it cannot be chosen.
  unavailable: { opacity: 1, backgroundColor: colors.transparent },
});
