import {
  addDays,
  formatDayLabel,
  getDeviceDate,
  getWeekday,
  MIN_RECORD_DATE,
  toDeviceDateTime,
  WEEKDAY_NAMES,
  type LocalDate,
} from '@evenstep/core';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import {
  AppText,
  Caption,
  Column,
  IconButton,
  Row,
  Touchable,
  useColors,
} from '../../design/index.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { useToday } from '../time/index.ts';

interface DaySelectorProps {
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DaySelector({ date, onChange }: DaySelectorProps): ReactNode {
  const { DateTimePicker } = useServices();
  const colors = useColors();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dayLabel = formatDayLabel(date, today);

  return (
    <Column gap="none">
      <Row justify="space-between">
        <IconButton
          label="Previous day"
          Icon={ChevronLeft}
          isDisabled={date <= MIN_RECORD_DATE}
          onPress={() => onChange(addDays(date, -1))}
        />
        <Touchable
          label={`Day, ${dayLabel}`}
          aria-expanded={isPickerOpen}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
          style={{ flexShrink: 1 }}
        >
          <Row wrap justify="center">
            <Calendar size={18} color={colors.primary} />
            <AppText variant="heading">{dayLabel}</AppText>
            <Caption>{WEEKDAY_NAMES[getWeekday(date)]}</Caption>
          </Row>
        </Touchable>
        <IconButton
          label="Next day"
          Icon={ChevronRight}
          isDisabled={date >= today}
          onPress={() => onChange(addDays(date, 1))}
        />
      </Row>
      {isPickerOpen && (
        <DateTimePicker
          label="Day"
          mode="date"
          value={toDeviceDateTime(date, '12:00')}
          minimumDate={toDeviceDateTime(MIN_RECORD_DATE, '00:00')}
          maximumDate={toDeviceDateTime(today, '23:59')}
          onChange={(value) => onChange(getDeviceDate(value))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
