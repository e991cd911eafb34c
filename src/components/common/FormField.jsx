import { memo, useContext, useRef } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';
import { FieldFocusContext } from '../layout/FormScrollView';
import { Caption } from './Caption';
import { ThemedIcon } from './ThemedIcon';
import { Typography } from './Typography';

function getHelperLine({ error, warning, hint }) {
  if (error) {
    return { text: error, color: 'error', icon: 'alert-circle' };
  }
  if (warning) {
    return { text: warning, color: 'warning', icon: 'alert' };
  }
  return { text: hint, color: 'secondaryText' };
}

/**
 * A text input of a react-hook-form, with its error, warning or hint below.
 * Paper hides an empty field's unit, so the label and the unit are drawn here.
 */
export const FormField = memo(function FormFieldView({
  control,
  name,
  label,
  accessibilityLabel = label,
  unit,
  error,
  warning,
  hint,
  surfaceColor = 'background',
  ...inputProps
}) {
  const { colors } = useTheme();
  const { field } = useController({ control, name });
  const setFocusedField = useContext(FieldFocusContext);
  const containerRef = useRef(null);
  const helperLine = getHelperLine({ error, warning, hint });
  const surfaceStyle = { backgroundColor: colors[surfaceColor] };

  return (
    <View ref={containerRef} collapsable={false}>
      <Typography
        aria-hidden
        variant="labelSmall"
        color={error ? 'error' : 'secondaryText'}
        style={[styles.label, surfaceStyle]}
      >
        {label}
      </Typography>
      <View style={styles.inputArea}>
        <TextInput
          ref={field.ref}
          mode="outlined"
          accessibilityLabel={accessibilityLabel}
          accessibilityHint={helperLine.text}
          value={field.value}
          error={Boolean(error)}
          onChangeText={field.onChange}
          onFocus={() => setFocusedField?.(containerRef.current)}
          onBlur={field.onBlur}
          outlineStyle={styles.outline}
          style={surfaceStyle}
          contentStyle={inputProps.multiline && styles.multiline}
          {...inputProps}
        />
        {unit && (
          <Typography
            aria-hidden
            variant="bodyLarge"
            color="secondaryText"
            style={styles.unit}
          >
            {unit}
          </Typography>
        )}
      </View>
      {helperLine.text ? (
        <View aria-live="polite" style={styles.helperLine}>
          {helperLine.icon && (
            <ThemedIcon
              icon={helperLine.icon}
              color={helperLine.color}
              size={16}
            />
          )}
          <Caption color={helperLine.color}>{helperLine.text}</Caption>
        </View>
      ) : null}
      {error && hint && field.value === '' ? (
        <Caption style={styles.helperLine}>{hint}</Caption>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  label: {
    alignSelf: 'flex-start',
    marginHorizontal: 12,
    marginBottom: -8,
    paddingHorizontal: 4,
    zIndex: 2,
  },
  inputArea: { justifyContent: 'center' },
  outline: { borderRadius: 10 },
  multiline: { minHeight: 96, paddingTop: 14, paddingBottom: 14 },
  unit: { position: 'absolute', right: 16, pointerEvents: 'none' },
  helperLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 16,
    paddingTop: 4,
  },
});
