import { useMay } from '../account';
import { Column, Row } from '../components/layout';
import { Text } from '../components/Text';

/** The top of a list's card. Only staff see the `company`, since a customer has just the one. */
export function SummaryHead({ reference, status, title, figure, company }) {
  const isStaff = useMay('readEveryCompany');
  return (
    <Column gap={2}>
      <Row spread style={{ marginBottom: 4 }}>
        <Text kind="code">{reference}</Text>
        {status}
      </Row>
      <Row spread wrap style={{ rowGap: 0 }}>
        <Text kind="heading">{title}</Text>
        {figure && <Text kind="digits">{figure}</Text>}
      </Row>
      {isStaff && company && <Text kind="small">{company}</Text>}
    </Column>
  );
}
