export type SchedulesErrorCode =
  'schedules.stopInUse' | 'schedules.unknownStop' | 'schedules.managerNotFound';
