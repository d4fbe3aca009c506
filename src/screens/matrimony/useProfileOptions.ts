import {
  EDUCATION_LEVELS,
  GENDERS,
  RELIGIONS,
} from '../../domain/matrimony/profile';
import { useFormatter } from '../../i18n/useFormatter';

export function useProfileOptions() {
  const { t } = useFormatter();
  return {
    genders: GENDERS.map(value => ({
      value,
      label: t(`matrimony.genders.${value}`),
    })),
    religions: RELIGIONS.map(value => ({
      value,
      label: t(`matrimony.religions.${value}`),
    })),
    educationLevels: EDUCATION_LEVELS.map(value => ({
      value,
      label: t(`matrimony.educationLevels.${value}`),
    })),
  };
}
