import { useState } from 'react';
import { createPortal } from 'react-dom';

import type { DateTimePickerProps } from '@/services/dates/dateTimePicker';

export function DateTimePickerStandIn(props: DateTimePickerProps) {
  const { mode, minimumDate, maximumDate, labels, onConfirm, onCancel } = props;
  const [value, setValue] = useState(props.value);

  return createPortal(
    <dialog
      ref={(dialog) => dialog?.showModal()}
      className="preview-picker"
      aria-labelledby="preview-picker-title"
      onCancel={onCancel}
    >
      <form action={() => onConfirm(value)}>
        <label id="preview-picker-title" htmlFor="preview-picker-input">
          {labels.title}
        </label>
        <input
          id="preview-picker-input"
          required
          type={mode}
          min={minimumDate}
          max={maximumDate}
          value={value}
          onChange={(event) => setValue(event.target.value)}
        />
        <button type="button" onClick={onCancel}>
          {labels.cancel}
        </button>
        <button type="submit">{labels.confirm}</button>
      </form>
    </dialog>,
    document.body,
  );
}
