import type { FormEvent } from 'react';
import type { DatePickerProps } from '../../../apps/mobile/src/services/types';

/** A date input reports a change after each typed digit, so the date is selected on submit. */
export function BrowserDatePicker({
  value,
  tintColor,
  onSelect,
  onDismiss,
  testID,
}: DatePickerProps) {
  function handleSubmit(event: FormEvent<HTMLFormElement>): void {
    event.preventDefault();
    onSelect(new FormData(event.currentTarget).get('date') as string);
    onDismiss();
  }

  return (
    <form className="date-picker" onSubmit={handleSubmit}>
      <input
        type="date"
        name="date"
        aria-label="Date"
        required
        max="9999-12-31"
        defaultValue={value ?? new Date().toLocaleDateString('en-CA')}
        data-testid={testID}
      />
      <button type="button" onClick={onDismiss}>
        Cancel
      </button>
      <button type="submit" style={{ color: tintColor }}>
        Set
      </button>
    </form>
  );
}
