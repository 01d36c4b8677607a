import type { DateTimePickerProps } from '../../src/device/device';
import { calendarDayOf, localDate, timeOfDayOf } from '../../src/domain/calendar';

const showModal = (dialog: HTMLDialogElement | null) => dialog?.showModal();

export function BrowserDatePicker(props: DateTimePickerProps) {
  const { mode, label, initial, doneLabel, cancelLabel, onPick, onCancel } = props;
  const parts = { date: calendarDayOf(initial), time: timeOfDayOf(initial) };

  function pick(form: FormData) {
    const typed = String(form.get(mode));
    onPick(mode === 'date' ? localDate(typed, parts.time) : localDate(parts.date, typed));
  }

  return (
    <dialog ref={showModal} onCancel={onCancel}>
      <form action={pick}>
        <h2>{label}</h2>
        <input type={mode} name={mode} aria-label={label} defaultValue={parts[mode]} required />
        <button>{doneLabel}</button>
        <button type="button" onClick={onCancel}>
          {cancelLabel}
        </button>
      </form>
    </dialog>
  );
}
