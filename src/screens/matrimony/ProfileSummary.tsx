import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { IconText } from '../../components/IconText';
import { SummaryRow } from '../../components/SummaryRow';
import { radii } from '../../config/theme';
import type { Member } from '../../domain/matrimony/contracts';
import type { MatrimonyProfile } from '../../domain/matrimony/profile';
import { joinDetails } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';
import { Photo } from '../common/Photo';

export const GENDER_TONES = { female: 'pink', male: 'blue' } as const;

interface ProfileSummaryProps {
  profile: Member | MatrimonyProfile;
  onPress?(): void;
}

/** The top of a profile card. */
export function ProfileSummary({ profile, onPress }: ProfileSummaryProps) {
  const { t, formatArea } = useFormatter();
  return (
    <>
      <SummaryRow
        leading={
          <View style={styles.picture}>
            <Avatar
              name={profile.displayName}
              tone={GENDER_TONES[profile.gender]}
              size={64}
            />
            {profile.photo !== null && (
              <Photo photoId={profile.photo} size="thumbnail" />
            )}
          </View>
        }
        title={t('matrimony.member.nameAndAge', {
          name: profile.displayName,
          age: profile.age,
        })}
        hasChevron={!!onPress}
        onPress={onPress}
      >
        <IconText
          icon="school-outline"
          text={t(`matrimony.educationLevels.${profile.education}`)}
        />
        <IconText
          icon="location-outline"
          text={joinDetails(
            formatArea(profile.area),
            t(`matrimony.religions.${profile.religion}`),
          )}
        />
      </SummaryRow>
      {!!profile.about && (
        <AppText variant="small" color="textSecondary" numberOfLines={3}>
          {profile.about}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picture: { overflow: 'hidden', borderRadius: radii.pill },
});
