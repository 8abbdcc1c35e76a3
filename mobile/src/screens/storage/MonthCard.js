import dayjs from 'dayjs';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ValueRow } from '../../components/facts';
import { Row, Ruled } from '../../components/layout';
import { Loaded } from '../../components/Loaded';
import { useRead } from '../../hooks/reads';
import { useWording } from '../../i18n/wording';
import { tanks } from '../../services/tanks';

const LINES = { opening: '', in: '+ ', out: '− ', closing: '= ' };

export function MonthCard({ tank }) {
  const { t, format } = useWording();
  const [chosen, setChosen] = useState(null);
  // The present month is the operator's, which only the server knows.
  const present = useRead(tanks.summary(tank.id)).data?.month;
  const query = useRead(tanks.summary(tank.id, chosen), { keepsPrevious: true });
  const month = query.data?.month ?? chosen;
  const step = (months) =>
    setChosen(
      dayjs(chosen ?? present)
        .add(months, 'month')
        .format('YYYY-MM'),
    );

  return (
    <Card
      label={month ? format.month(month) : t('tank.thisMonth')}
      aside={
        <Row gap={0} style={{ marginRight: -12 }}>
          <Button
            kind="bare"
            iconOnly
            icon="chevron-back"
            label={t('tank.previousMonth')}
            onPress={() => step(-1)}
          />
          <Button
            kind="bare"
            iconOnly
            icon="chevron-forward"
            label={t('tank.nextMonth')}
            disabled={!(chosen < present)}
            onPress={() => step(1)}
          />
        </Row>
      }
    >
      <Loaded query={query}>
        {(summary) => (
          <Ruled>
            {Object.entries(LINES).map(([line, sign]) => (
              <ValueRow
                key={line}
                kind="digits"
                label={t(`monthLine.${line}`)}
                value={sign + format.quantity(summary[line], tank.unit)}
              />
            ))}
          </Ruled>
        )}
      </Loaded>
    </Card>
  );
}
