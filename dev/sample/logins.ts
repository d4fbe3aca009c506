import type { User } from '../../src/domain/accounts/user';

export const SAMPLE_PASSWORD = 'mohona-dev';

/** The test logins. Each one's uid is `sample-<key>`. */
export const SAMPLE_LOGINS = {
  resident: { name: 'রফিকুল ইসলাম', phone: '01000000001' },
  provider: { name: 'নুসরাত জাহান', phone: '01000000002' },
  donor: { name: 'রাকিব হোসেন', phone: '01000000003', area: 'hajiganj' },
  member: { name: 'তানভীর আহমেদ', phone: '01000000004', area: 'matlab-south' },
  moderator: { name: 'শারমিন সুলতানা', phone: '01000000005', role: 'moderator' },
  agent: { name: 'মাহমুদ হাসান', phone: '01000000006', role: 'support' },
  /** Owns most sample listings. */
  owner: { name: 'আবদুল করিম', phone: '01000000007' },
  /** Has no confirmed phone and no activity. */
  newcomer: { name: 'মিতু আক্তার', phone: null },
  /** The moderation sample suspends it. */
  suspended: { name: 'বাবুল মিয়া', phone: '01000000008' },
} satisfies Record<string, Pick<User, 'name' | 'phone'> & Partial<User>>;

export type SampleLogin = keyof typeof SAMPLE_LOGINS;

export function getSampleEmail(uid: string): string {
  return `${uid.replace(/^sample-/, '')}@mohona.test`;
}
