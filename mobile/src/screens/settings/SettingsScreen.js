import { ALERT_CATEGORIES } from '@outturn/domain/vocabulary';
import { useUser } from '../../account';
import { Status } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { FormLink } from '../../components/FormLink';
import { Row, Ruled } from '../../components/layout';
import { Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import { useAction } from '../../hooks/writes';
import { useWording } from '../../i18n/wording';
import { useRuntime } from '../../runtime';
import { profile } from '../../services/profile';
import { AreaHeader } from '../../shells/headers';
import { Freshness, PageScroll, TwoColumns } from '../../shells/page';
import { PasskeysCard } from './PasskeysCard';
import { Profile } from './Profile';

const LANGUAGES = { en: 'English', es: 'Español', fr: 'Français' };

export function SettingsScreen() {
  const { t } = useWording();
  const { session } = useRuntime();
  const user = useUser();
  const { run } = useAction();

  async function signOutEverywhere() {
    const ask = {
      title: t('settings.signOutEverywhere'),
      message: t('settings.everywhereMessage'),
      action: t('common.confirm'),
      isDestructive: true,
    };
    if (await run(profile.signOutEverywhere(), { ask })) session.signOut();
  }

  return (
    <>
      <AreaHeader />
      <Freshness />
      <PageScroll>
        <TwoColumns
          main={
            <>
              <Card>
                <Profile user={user} badge={<Status of="role" value={user.role} />}>
                  <FormLink
                    may="self"
                    kind="outline"
                    iconOnly
                    icon="create-outline"
                    to="ProfileForm"
                    label={t('settings.editProfile')}
                  />
                </Profile>
              </Card>
              <Card label={t('field.locale')}>
                <Row role="radiogroup" aria-label={t('field.locale')} wrap gap={6}>
                  {Object.entries(LANGUAGES).map(([locale, name]) => (
                    <Chip
                      key={locale}
                      isPlain
                      label={name}
                      isChosen={locale === user.locale}
                      onPress={() => run(profile.save({ locale }))}
                    />
                  ))}
                </Row>
              </Card>
              <PasskeysCard />
            </>
          }
          side={
            <Card label={t('settings.push')}>
              <Text kind="small">{t('settings.pushHint')}</Text>
              <Ruled isOpened>
                {ALERT_CATEGORIES.map((category) => (
                  <Toggle
                    key={category}
                    label={t(`category.${category}`)}
                    detail={category === 'critical' && t('settings.criticalAlways')}
                    disabled={category === 'critical'}
                    isOn={user.alertPrefs[category]}
                    onChange={(isOn) => run(profile.save({ alertPrefs: { [category]: isOn } }))}
                  />
                ))}
              </Ruled>
            </Card>
          }
          after={
            <>
              <Button icon="log-out-outline" label={t('settings.signOut')} onPress={session.signOut} />
              <Button
                writes
                kind="caution"
                label={t('settings.signOutEverywhere')}
                onPress={signOutEverywhere}
              />
            </>
          }
        />
      </PageScroll>
    </>
  );
}
