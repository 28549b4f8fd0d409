import { useState } from 'react';
import { getFirstDateOfMonth } from '../../domain/calendarDate';
import { useToday } from '../../store/clockStore';
import { MonthCalendar } from '../calendar/MonthCalendar';

/** A month for choosing dates. It opens at the first selected date, else at `initialDate`, else today. */
export function DatePickerCalendar({ selectedDates, initialDate, onDatePress }) {
  const today = useToday();
  const [month, setMonth] = useState(getFirstDateOfMonth(selectedDates[0] ?? initialDate ?? today));
  const markings = Object.fromEntries(selectedDates.map((date) => [date, { isSelected: true }]));

  return (
    <MonthCalendar month={month} markings={markings} onMonthChange={setMonth} onDatePress={onDatePress} />
  );
}
