import {useState} from 'react';
import {Modal} from 'react-native';

import type {DatePickerProps} from '../../../services/device/datePicker';

export function DatePicker({value, onPick, onCancel}: DatePickerProps) {
  const [date, setDate] = useState(value);

  return (
    <Modal transparent onRequestClose={onCancel}>
      <div className="date-picker">
        <form
          onSubmit={event => {
            event.preventDefault();
            onPick(date);
          }}
        >
          <input
            type="date"
            aria-label="Date picker"
            required
            max="9999-12-31"
            value={date}
            onChange={event => setDate(event.target.value)}
          />
          <button type="button" onClick={onCancel}>
            Cancel
          </button>
          <button type="submit">Set date</button>
        </form>
      </div>
    </Modal>
  );
}
