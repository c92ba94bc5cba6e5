import advanceFareFile from '@/assets/content/booking/advanceFares.json';
import baggageFile from '@/assets/content/booking/baggage.json';
import counterFile from '@/assets/content/booking/counters.json';
import icCardOutletFile from '@/assets/content/booking/icCardOutlets.json';
import productSalesFile from '@/assets/content/booking/productSales.json';
import sellerFile from '@/assets/content/booking/sellers.json';
import sellOutFile from '@/assets/content/booking/sellOuts.json';
import type {
  AdvanceTariff,
  BaggageRules,
  Counter,
  IcCardOutlet,
  ProductSales,
  Seller,
  SellOut,
} from '@/models/content/schemas/booking';

export const advanceTariffs = advanceFareFile as unknown as readonly AdvanceTariff[];
export const baggageRules: BaggageRules = baggageFile;
export const counters: readonly Counter[] = counterFile;
export const icCardOutlets: readonly IcCardOutlet[] = icCardOutletFile;
export const productSalesRecords = productSalesFile as readonly ProductSales[];
export const sellers = sellerFile as readonly Seller[];
export const sellOuts: readonly SellOut[] = sellOutFile;
