import type { InterestPair } from '../../../src/domain/matrimony/interest';
import type { ProfileContent } from '../../../src/domain/matrimony/profile';

export interface SampleMember extends Pick<
  ProfileContent,
  'displayName' | 'gender' | 'religion' | 'education' | 'area' | 'about'
> {
  publicId: string;
  age: number;
  visible?: boolean;
  photo?: { scarfColor: string; isPublic: boolean };
  /** As the `member` login sees them. */
  interests?: Partial<InterestPair>;
}

export const LOGIN_MEMBER: SampleMember = {
  publicId: 'tanvir',
  displayName: 'তানভীর',
  gender: 'male',
  age: 29,
  religion: 'islam',
  education: 'master',
  area: 'matlab-south',
  about: 'চাঁদপুরে একটি ব্যাংকে কাজ করি। বাবা-মা ও ছোট বোনকে নিয়ে আমাদের পরিবার।',
};

export const HIDDEN_MEMBER: SampleMember = {
  publicId: 'nusrat',
  displayName: 'নুসরাত',
  gender: 'female',
  age: 32,
  religion: 'islam',
  education: 'master',
  area: 'chandpur-sadar',
  about: 'পেশায় চিকিৎসক। অবসরে ছবি আঁকি।',
  photo: { scarfColor: '#0369A1', isPublic: false },
  visible: false,
  interests: { outgoing: 'accepted' },
};

export const OTHER_MEMBERS: SampleMember[] = [
  {
    publicId: 'sadia',
    displayName: 'সাদিয়া',
    gender: 'female',
    age: 26,
    religion: 'islam',
    education: 'master',
    area: 'matlab-south',
    about:
      'প্রাথমিক বিদ্যালয়ে পড়াই। বই পড়তে ভালোবাসি, চাঁদপুরের কাছাকাছিই থাকতে চাই।',
    photo: { scarfColor: '#BE185D', isPublic: false },
  },
  {
    publicId: 'nabila',
    displayName: 'নাবিলা',
    gender: 'female',
    age: 24,
    religion: 'islam',
    education: 'bachelor',
    area: 'kachua',
    about: 'হিসাববিজ্ঞানে পড়াশোনা শেষ করে অনলাইনে পোশাকের ব্যবসা করছি।',
    photo: { scarfColor: '#0F8A6B', isPublic: false },
    interests: { outgoing: 'accepted' },
  },
  {
    publicId: 'sumaiya',
    displayName: 'সুমাইয়া',
    gender: 'female',
    age: 25,
    religion: 'islam',
    education: 'diploma',
    area: 'hajiganj',
    about: 'নার্স হিসেবে কাজ করি। বিয়ের পরও চাকরি চালিয়ে যেতে চাই।',
    photo: { scarfColor: '#7C3AED', isPublic: true },
    interests: { incoming: 'sent' },
  },
  {
    publicId: 'puja',
    displayName: 'পূজা',
    gender: 'female',
    age: 24,
    religion: 'hinduism',
    education: 'bachelor',
    area: 'chandpur-sadar',
    about: 'গান শেখাই। সৎ ও পরিশ্রমী জীবনসঙ্গী খুঁজছি।',
  },
  {
    publicId: 'jannat',
    displayName: 'জান্নাত',
    gender: 'female',
    age: 27,
    religion: 'islam',
    education: 'master',
    area: 'faridganj',
    about: 'কলেজে ইংরেজি পড়াই। ঘুরতে আর বাগান করতে ভালো লাগে।',
    interests: { outgoing: 'sent' },
  },
  {
    publicId: 'mariam',
    displayName: 'মরিয়ম',
    gender: 'female',
    age: 23,
    religion: 'islam',
    education: 'qawmi',
    area: 'shahrasti',
    about: '',
    interests: { outgoing: 'declined' },
  },
  {
    publicId: 'arif',
    displayName: 'আরিফ',
    gender: 'male',
    age: 31,
    religion: 'islam',
    education: 'diploma',
    area: 'haimchar',
    about: 'বিদ্যুৎ অফিসে উপসহকারী প্রকৌশলী। গ্রামে নিজেদের বাড়ি আছে।',
  },
  {
    publicId: 'sourav',
    displayName: 'সৌরভ',
    gender: 'male',
    age: 28,
    religion: 'hinduism',
    education: 'bachelor',
    area: 'hajiganj',
    about: 'হাজীগঞ্জ বাজারে পারিবারিক কাপড়ের ব্যবসা দেখি।',
  },
];
