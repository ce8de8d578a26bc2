import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextRule } from '../../domain/textLimits';
import { TOUCH_TARGET } from '../../theme/tokens';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { TextLimitNotice } from './TextLimitNotice';

interface TextFieldProps extends AppTextInputProps {
  value: string;
  onChangeText(value: string): void;
  rule: TextRule;
  /** Return adds a line break. Otherwise long text wraps, and Return closes the keyboard. */
  allowsLineBreaks?: boolean;
}

/** A borderless field for a card, with its counter and error below it. It never cuts text. */
export function TextField({
  rule,
  allowsLineBreaks = false,
  onChangeText,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isEdited, setIsEdited] = useState(false);

  function handleChangeText(value: string): void {
    setIsEdited(true);
    onChangeText(value);
  }

  return (
    <View>
      <AppTextInput
        multiline
        scrollEnabled={false}
        returnKeyType={allowsLineBreaks ? 'default' : 'done'}
        submitBehavior={allowsLineBreaks ? 'newline' : 'blurAndSubmit'}
        onChangeText={handleChangeText}
        style={[styles.input, style]}
        {...inputProps}
      />
      {(isEdited || inputProps.value !== '') && (
        <TextLimitNotice text={inputProps.value} rule={rule} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: TOUCH_TARGET, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
});
