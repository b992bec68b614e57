import BackHeader from './BackHeader';

export default function HomeHeader({ title, actions }) {
  return <BackHeader title={title} actions={actions} />;
}
