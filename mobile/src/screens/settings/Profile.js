import { Avatar } from '../../components/Avatar';
import { Pair } from '../../components/facts';
import { Column, Row } from '../../components/layout';

export const Profile = ({ user, badge, children }) => (
  <Row>
    <Avatar name={user.name} size={56} />
    <Column grow gap={6}>
      <Pair kind="heading" title={user.name} detail={user.email} />
      {badge}
    </Column>
    {children}
  </Row>
);
