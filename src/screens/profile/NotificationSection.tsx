import { format } from 'date-fns/format';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { SwitchRow } from '@/components/ChoiceRows';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Sheet, SheetContent } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useServices, useSettings } from '@/hooks/useRuntime';
import type { Profile } from '@/services/api/types';
import type { NotificationSetting } from '@/store/settingsStore';
import { getTimeOnDay } from '@/utils/reminderTime';

export function NotificationSection({ profile }: { profile: Profile }) {
  const { links, DateTimePicker } = useServices();
  const { settings, updateSettings } = useSettings();
  const { permission, requestPermission } = useNotificationPermission();
  const [openSheet, setOpenSheet] = useState<'time' | 'blocked' | null>(null);
  const reminderTime = getTimeOnDay(settings.dailyReminderTime, new Date());

  /** A switch is on only when its notifications can really arrive. */
  function getSwitchProps(setting: NotificationSetting) {
    return {
      isOn: settings[setting] && permission === 'granted',
      async onChange(isOn: boolean) {
        await updateSettings({ [setting]: isOn });
        if (isOn && (await requestPermission()) === 'blocked') {
          setOpenSheet('blocked');
        }
      },
    };
  }

  function changeReminderTime(time: Date): void {
    updateSettings({ dailyReminderTime: { hour: time.getHours(), minute: time.getMinutes() } });
  }

  function openSystemSettings(): void {
    setOpenSheet(null);
    links.openSystemSettings();
  }

  return (
    <>
      <ListGroup
        title="Notifications"
        footnote="Vote outcomes arrive while Skyfolio is running. If it's closed, you'll see them when you next open it.">
        {profile.isMember && (
          <SwitchRow
            icon={BellRing}
            label="Daily reminder"
            {...getSwitchProps('isDailyReminderEnabled')}
          />
        )}
        <ListRow
          icon={AlarmClock}
          label="Daily feature time"
          value={format(reminderTime, 'HH:mm')}
          onPress={() => setOpenSheet('time')}
        />
        <SwitchRow
          icon={Bell}
          label="Vote outcomes"
          {...getSwitchProps('isOutcomeNotificationEnabled')}
        />
      </ListGroup>
      <Sheet
        isOpen={openSheet === 'time'}
        onClose={() => setOpenSheet(null)}
        title="Daily feature time">
        <SheetContent>
          <Text color="textSecondary">
            {profile.isMember
              ? 'Your reminder comes at this time, wherever you are.'
              : 'Your reminder starts once your membership is verified.'}
          </Text>
          <DateTimePicker
            mode="time"
            label="Time"
            value={reminderTime}
            onChange={changeReminderTime}
          />
          <Button label="Done" onPress={() => setOpenSheet(null)} />
        </SheetContent>
      </Sheet>
      <ConfirmSheet
        isOpen={openSheet === 'blocked'}
        title="Notifications are off"
        message="Allow notifications for Skyfolio in your phone's settings, then come back."
        confirmLabel="Open Settings"
        cancelLabel="Not now"
        onConfirm={openSystemSettings}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
