import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { findSuggestions } from '../../utils/suggestions';
import Chip from '../ui/Chip';
import Row from '../ui/Row';
import FormTextField, { type FormTextFieldProps } from './FormTextField';

type Props<Values extends FieldValues, Output> = FormTextFieldProps<Values, Output> & {
  /** Earlier values, most relevant first. */
  suggestions: readonly string[];
};

export default function FormSuggestionField<Values extends FieldValues, Output>({
  suggestions,
  containerStyle,
  ...textFieldProps
}: Props<Values, Output>) {
  const { field } = useController({ control: textFieldProps.control, name: textFieldProps.name });
  const matches = findSuggestions(suggestions, field.value ?? '');

  return (
    <View style={containerStyle}>
      <FormTextField {...textFieldProps} />
      {matches.length > 0 && (
        <Row wrap style={styles.suggestions}>
          {matches.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => field.onChange(suggestion)} />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ suggestions: { rowGap: 0, paddingTop: spacing.xs } });
