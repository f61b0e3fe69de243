import { render, screen } from '@testing-library/react-native';

import { SiteAdvice } from '@/detail/components/SiteAdvice';
import { getPredictionPoint } from '@/prediction/predictionPoint';
import { findSiteById } from '@/prediction/sites';

import { loadBundledTidalModel } from '../support/tidalModels';

jest.mock('@/ui/Icon', () => ({ Icon: () => null }));

function renderAdvice(siteId) {
  render(<SiteAdvice point={getPredictionPoint(loadBundledTidalModel(), findSiteById(siteId))} />);
}

test('the Hurricane gives the conflicting published times', () => {
  renderAdvice('hurricane-wreck');
  expect(screen.getByText(/5–15\sminutes.*2\.5\shours/)).toBeOnTheScreen();
});

test('Lonsdale Wall gives the shorter slack that divers report', () => {
  renderAdvice('lonsdale-wall');
  expect(screen.getByText(/only 15–45\sminutes/)).toBeOnTheScreen();
});

test('a site without advice shows nothing', () => {
  renderAdvice('rye-pier');
  expect(screen.toJSON()).toBeNull();
});
