import { useNavigation, useRoute } from '@react-navigation/native';
import { useAccount } from '../account';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Failure, Skeleton } from '../components/Loaded';
import { useListed, useRead } from '../hooks/reads';
import { useIsWide } from '../hooks/widths';
import { useWording } from '../i18n/wording';
import { RecordHeader } from './headers';
import { Freshness, PageScroll, TwoColumns } from './page';

/**
 * The screen of the record in the address. `heading(record)` gives `{ title, subtitle, isEditable }`; `Body`
 * and `Actions` get the record once it is there. If it cannot be read, `Summary` shows what a list knows of it.
 */
export function DetailScreen({ service, heading, Summary, Body, Actions }) {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const { t } = useWording();
  const { refresher } = useAccount();
  const isWide = useIsWide();
  const query = useRead(service.one(params.id));
  const record = query.data;
  const listed = useListed(Summary && !record && query.error && params.id);
  const { title, subtitle, isEditable } = record ? heading(record) : { title: t(`record.${name}`) };

  return (
    <>
      <RecordHeader title={title} subtitle={subtitle}>
        {isEditable && (
          <Button
            writes
            kind={isWide ? 'outline' : 'bare'}
            iconOnly={!isWide}
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate(`${name}Edit`, params)}
          />
        )}
      </RecordHeader>
      <Freshness query={query} />
      <PageScroll onRefresh={() => refresher.afterWrite({ kind: 'resync' })}>
        {record && <Body record={record} />}
        {listed && (
          <Card>
            <Summary item={listed} />
          </Card>
        )}
        {!record &&
          (query.error ? (
            <Failure query={query} />
          ) : (
            <TwoColumns main={<Skeleton cards={2} height={200} />} side={<Skeleton />} />
          ))}
      </PageScroll>
      {record && Actions && <Actions record={record} />}
    </>
  );
}
