import { Card, SectionTitle } from '../../../../components';

const MenuSection = ({ title, children }) => (
  <>
    <SectionTitle title={title} />
    <Card>{children}</Card>
  </>
);

export default MenuSection;
