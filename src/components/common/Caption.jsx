import { Typography } from './Typography';

export function Caption(props) {
  return <Typography variant="bodySmall" color="secondaryText" {...props} />;
}
