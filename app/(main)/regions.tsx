export { RegionBrowser as default } from '@/components/catalogue/RegionBrowser';
