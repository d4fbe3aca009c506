import { deleteDocuments } from '../core/documents';
import type { ServerFeature } from '../core/feature';
import { notificationCollection } from './records';
import { sendDueSms } from './smsDelivery';

export const notificationsFeature: ServerFeature = {
  maintenanceSteps: { sendDueSms },
  accountHooks: {
    purge: uid =>
      deleteDocuments(notificationCollection.where('recipientId', '==', uid)),
  },
};
