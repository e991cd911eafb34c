import { ContentColumn } from './ContentColumn';
import { Page } from './Page';
import { TitleBar } from './TitleBar';

/** A page below the top level, with a fixed title bar. */
export function DetailPage({ title, subtitle, actions, footer, children }) {
  return (
    <Page footer={footer}>
      <ContentColumn>
        <TitleBar title={title} subtitle={subtitle}>
          {actions}
        </TitleBar>
      </ContentColumn>
      {children}
    </Page>
  );
}
