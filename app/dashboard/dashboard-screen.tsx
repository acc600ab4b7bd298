import type { ReactElement } from 'react';
import { LocationDashboard } from '@/components/dashboard/location-dashboard';
import { PortfolioReport } from '@/components/dashboard/portfolio-report';
import { useCurrentLocation } from '@/hooks/use-me';

export default function DashboardScreen(): ReactElement {
  const location = useCurrentLocation();
  return location ? <LocationDashboard location={location} /> : <PortfolioReport />;
}
