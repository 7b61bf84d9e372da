import { currencyCodeSchema } from '@planner/core/model/field-schemas';
import Coins from 'lucide-react-native/icons/coins';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/services-context';
import { CardRow } from '../../ui/card';
import { RadioChip } from '../../ui/chip';
import { SearchField } from '../../ui/search-field';
import { spacing } from '../../ui/tokens';

const COMMON_CURRENCY_CODES = ['EUR', 'USD', 'GBP', 'CAD', 'AUD', 'CHF', 'JPY', 'INR'];
const CURRENCY_CODE_LENGTH = 3;

interface CurrencyRowProps {
  currencyCode: string;
  onChange: (currencyCode: string) => void;
  testID: string;
}

export function CurrencyRow({ currencyCode, onChange, testID }: CurrencyRowProps): ReactNode {
  const { haptics, locale } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const [typedText, setTypedText] = useState('');
  const typedCode = typedText.toUpperCase();
  const codes = currencyCodeSchema.isValidSync(typedCode)
    ? [typedCode]
    : [...new Set([currencyCode, locale.currencyCode, ...COMMON_CURRENCY_CODES])];

  function selectCode(code: string): void {
    haptics.playEffect('selection');
    setIsOpen(false);
    setTypedText('');
    if (code !== currencyCode) onChange(code);
  }

  return (
    <View>
      <CardRow
        icon={Coins}
        title="Currency"
        value={currencyCode}
        hasChevron={!isOpen}
        onPress={() => setIsOpen(!isOpen)}
        testID={testID}
      />
      {isOpen && (
        <View style={styles.picker}>
          <SearchField
            label="Other code, such as SEK"
            value={typedText}
            onChangeText={setTypedText}
            autoCapitalize="characters"
            maxLength={CURRENCY_CODE_LENGTH}
            testID={`${testID}.search`}
          />
          <View role="radiogroup" aria-label="Currency" style={styles.codes}>
            {codes.map((code) => (
              <RadioChip
                key={code}
                label={code}
                isSelected={code === currencyCode}
                onPress={() => selectCode(code)}
                testID={`${testID}.${code}`}
              />
            ))}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  codes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
