import { Icon, type IconName } from './Icon';

export interface EmptyProps {
  icon: IconName;
  title: string;
  hint: string;
}

export function Empty({ icon, title, hint }: EmptyProps) {
  return (
    <div className="card empty">
      <Icon name={icon} />
      <h2>{title}</h2>
      <p>{hint}</p>
    </div>
  );
}
