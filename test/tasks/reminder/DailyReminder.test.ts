import {DailyReminder} from '../../../src/tasks/reminder/DailyReminder';
import {createTestServices} from '../../fakes/createTestServices';

const CONTENT = {title: 'Title', body: 'Body', channelName: 'Channel'};

let scheduler;
let reminder;
beforeEach(async () => {
  scheduler = (await createTestServices()).reminderScheduler;
  reminder = new DailyReminder(scheduler);
  await reminder.renewReminders('08:00', CONTENT);
});

it('renews without cancelling first', async () => {
  jest.spyOn(scheduler, 'cancelReminders');
  await reminder.renewReminders('08:00', CONTENT);

  expect(scheduler.cancelReminders).not.toHaveBeenCalled();
});

it('cancels the reminders when permission is revoked', async () => {
  scheduler.checkPermission.mockResolvedValue(false);
  await reminder.renewReminders('08:00', CONTENT);

  expect(scheduler.reminders).toEqual([]);
});
