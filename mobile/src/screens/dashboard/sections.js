import { alertText } from '@outturn/domain/alerts/text';
import { useNavigation } from '@react-navigation/native';
import { useMay } from '../../account';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormLink } from '../../components/FormLink';
import { IconTile } from '../../components/Icon';
import { Grid, Row, Ruled } from '../../components/layout';
import { LinkRow } from '../../components/LinkRow';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { useIsRoomy } from '../../hooks/widths';
import { useWording } from '../../i18n/wording';
import { useAreas, useOpenArea } from '../../navigation/useAreas';
import { outlined } from '../../theme';
import { alertLook, useOpenAlert } from '../alerts/AlertRow';

export function NeedsAttention({ items }) {
  const wording = useWording();
  const open = useOpenAlert(useNavigation().navigate);
  const isRoomy = useIsRoomy();
  if (items.length === 0) return null;
  const rows = items.map((item, index) => {
    const { title, body } = alertText(item, wording);
    return (
      <LinkRow key={index} {...alertLook(item)} title={title} detail={body} onPress={() => open(item)} />
    );
  });
  return (
    <Card label={wording.t('dashboard.attention')}>
      {isRoomy ? (
        <Grid columns={2} gap={32} rowGap={0} style={{ marginVertical: -8 }}>
          {rows}
        </Grid>
      ) : (
        <Ruled>{rows}</Ruled>
      )}
    </Card>
  );
}

/** Until the first cargo, staff are shown where to begin. */
export function FirstSteps({ counts }) {
  const { t } = useWording();
  const [isAdmin, isOps] = [useMay('administer'), useMay('writeOperations')];
  if (!(isAdmin || isOps) || Object.values(counts).some(Boolean)) return null;
  return (
    <Card label={t('dashboard.firstSteps')}>
      <Text tone="secondary">{t(isAdmin ? 'dashboard.adminSteps' : 'dashboard.opsSteps')}</Text>
      <Row wrap gap={8}>
        <FormLink kind="outline" icon="add" may="administer" to="CompanyForm" label={t('company.new')} />
        <FormLink kind="outline" icon="add" may="administer" to="UserForm" label={t('admin.newUser')} />
        <FormLink kind="outline" icon="add" to="CargoForm" label={t('cargo.new')} />
      </Row>
    </Card>
  );
}

/** The areas that have no tab. */
export function Shortcuts() {
  const open = useOpenArea();
  const areas = useAreas()
    .filter(({ isTab }) => !isTab)
    .slice(0, 6);
  return (
    <Grid columns={useIsRoomy() ? 6 : 3}>
      {areas.map(({ name, icon, label }) => (
        <Tap
          key={name}
          onPress={() => open(name)}
          style={{ ...outlined, flexGrow: 1, alignItems: 'center', gap: 6, paddingVertical: 12 }}
        >
          <IconTile name={`${icon}-outline`} />
          <Text kind="smallStrong" align="center">
            {label}
          </Text>
        </Tap>
      ))}
    </Grid>
  );
}

export function Preview({ label, area, filters, emptyText, children }) {
  const { t } = useWording();
  const open = useOpenArea();
  return (
    <Card
      label={label}
      aside={
        <Button
          kind="link"
          label={t('common.viewAll')}
          name={`${t('common.viewAll')}: ${label}`}
          onPress={() => open(area, filters)}
        />
      }
    >
      {children || <Text tone="secondary">{emptyText}</Text>}
    </Card>
  );
}
