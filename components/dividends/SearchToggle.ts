export { SearchToggle } from '@/components/search/SearchToggle';
