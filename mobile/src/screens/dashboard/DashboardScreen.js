import { useUser } from '../../account';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Grid, Ruled } from '../../components/layout';
import { Failure, Skeleton } from '../../components/Loaded';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { useRead } from '../../hooks/reads';
import { useIsRoomy, useIsWide } from '../../hooks/widths';
import { useWording } from '../../i18n/wording';
import { useIsOnline } from '../../runtime';
import { dashboard as dashboardRequest } from '../../services/dashboard';
import { AreaHeader } from '../../shells/headers';
import { Freshness, PageScroll, TwoColumns } from '../../shells/page';
import { AlertRow } from '../alerts/AlertRow';
import { CargoRows } from '../cargoes/cargoParts';
import { BalanceCards, FigureCards } from './FigureCards';
import { FirstSteps, NeedsAttention, Preview, Shortcuts } from './sections';
import { StageSplit } from './StageSplit';

const partOfDay = (hour) => (hour < 12 ? 'morning' : hour < 18 ? 'afternoon' : 'evening');

function Overview({ dashboard }) {
  const { t } = useWording();
  const [isWide, isRoomy] = [useIsWide(), useIsRoomy()];
  const { outstanding, underWay, alerts } = dashboard;
  const stages = (
    <Preview label={t('dashboard.byStage')} area="Cargoes">
      <StageSplit counts={dashboard.cargoesByStage} />
    </Preview>
  );

  return (
    <>
      <FirstSteps counts={dashboard.cargoesByStage} />
      <NeedsAttention items={dashboard.attention} />
      <FigureCards dashboard={dashboard} />
      {outstanding && <BalanceCards outstanding={outstanding} />}
      {!isWide && <Shortcuts />}
      <TwoColumns
        main={
          <>
            {!isRoomy && stages}
            <Preview
              label={t('dashboard.underWay')}
              area="Cargoes"
              filters={{ preset: 'underWay' }}
              emptyText={t('dashboard.noneUnderWay')}
            >
              {underWay.length > 0 && <CargoRows items={underWay} />}
            </Preview>
          </>
        }
        side={
          <>
            {isRoomy && stages}
            <Preview label={t('dashboard.newestAlerts')} area="Alerts" emptyText={t('alerts.empty')}>
              {alerts.length > 0 && (
                <Ruled>
                  {alerts.map((alert) => (
                    <AlertRow key={alert.id} alert={alert} style={{ paddingVertical: 10 }} />
                  ))}
                </Ruled>
              )}
            </Preview>
          </>
        }
      />
    </>
  );
}

export function DashboardScreen({ navigation }) {
  const { t } = useWording();
  const { name } = useUser();
  const isOnline = useIsOnline();
  const query = useRead(dashboardRequest());
  const loading = (
    <Grid columns={2}>
      <Skeleton />
      <Skeleton />
    </Grid>
  );

  return (
    <>
      <AreaHeader title={t(`greeting.${partOfDay(new Date().getHours())}`, { name: name.split(' ')[0] })}>
        <Button
          kind="bare"
          iconOnly
          icon="refresh"
          label={t('dashboard.refresh')}
          isBusy={query.isFetching}
          onPress={query.refetch}
        />
        <Tap label={t('dashboard.ownSettings')} onPress={() => navigation.navigate('Settings')}>
          <Avatar name={name} />
        </Tap>
      </AreaHeader>
      <Freshness query={query} />
      <PageScroll onRefresh={query.refetch}>
        {query.data ? <Overview dashboard={query.data} /> : query.error ? <Failure query={query} /> : loading}
        {query.data && isOnline && (
          <Text kind="small" tone="muted" align="center">
            {t('common.lastUpdated', { at: { instant: query.dataUpdatedAt } })}
          </Text>
        )}
      </PageScroll>
    </>
  );
}
