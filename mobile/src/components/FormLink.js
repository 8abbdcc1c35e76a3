import { useNavigation } from '@react-navigation/native';
import { useMay } from '../account';
import { Button } from './Button';

/** Opens a form, for those who `may` use it. `of` completes a short label for those who only hear it. */
export function FormLink({
  to,
  params,
  may = 'writeOperations',
  kind = 'link',
  label,
  of: subject,
  ...button
}) {
  const navigation = useNavigation();
  if (!useMay(may)) return null;
  return (
    <Button
      writes
      kind={kind}
      label={label}
      name={subject ? `${label}: ${subject}` : label}
      onPress={() => navigation.navigate(to, params)}
      {...button}
    />
  );
}
