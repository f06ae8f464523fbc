// An invented grocer's 150 products. Each is a name and a price in lira; "kg" marks what is weighed.
import { PLAIN_PRODUCT } from '@/src/rules/blanks';
import { ONE } from '@/src/rules/money';
import type { ProductDraft } from '@/src/types/drafts';
import { barcodeOf, type Dice } from '../bench/seed';

const SHELVES = {
  Fırın: `Ekmek 15; Tam Buğday Ekmeği 32.5; Çavdar Ekmeği 38; Kepekli Tost Ekmeği 500 g 54.9; Simit 20; Poğaça 25;
    Açma 25; Lavaş 5'li 42; Yufka 18; Galeta 200 g 29.5`,
  Süt: `Süt 1 L 42.5; Ova Yarım Yağlı Uzun Ömürlü Süt 200 ml 12.5; Ova Yarım Yağlı Uzun Ömürlü Süt 500 ml 24.9;
    Ayran 300 ml 17.5; Ayran 1 L 46; Yoğurt 1 kg 79.9; Süzme Yoğurt 500 g 72; Tereyağı 250 g 139; Kaymak 200 g 98;
    Beyaz Peynir kg 320; Kaşar Peyniri kg 410; Tulum Peyniri kg 480; Lor kg 120; Krem Peynir 200 g 58.5; Kefir 1 L 69`,
  Kahvaltı: `Yumurta 6; Yumurta 30'lu 165; Siyah Zeytin kg 240; Yeşil Zeytin kg 210; Bal 450 g 225; Vişne Reçeli 380 g 74.9;
    Çilek Reçeli 380 g 74.9; Tahin 300 g 89; Pekmez 400 g 82; Helva kg 260; Fındık Kreması 350 g 112; Sucuk kg 780;
    Salam 150 g 48; Sosis 250 g 66; Mısır Gevreği 84.5`,
  İçecek: `Su 10; Su 1,5 L 18; Su 5 L 42; Maden Suyu 12.5; Limonlu Maden Suyu 15; Kola 330 ml 35; Kola 1 L 50;
    Kola 2,5 L 75; Gazoz 250 ml 22; Şeftali Suyu 1 L 52; Vişne Suyu 1 L 52; Şalgam Suyu 1 L 44; Soğuk Çay 330 ml 32;
    Çay 500 g 135; Çay 1 kg 255; Poşet Çay 25'li 48; Türk Kahvesi 100 g 68; Hazır Kahve 8.5; Ihlamur 50 g 76; Limonata 1 L 45`,
  Manav: `Domates kg 44.9; Salatalık kg 34.9; Biber kg 59.9; Patlıcan kg 49.9; Patates kg 19.9; Soğan kg 17.5; Limon kg 54;
    Elma kg 42; Portakal kg 36; Muz kg 84.9; Havuç kg 24; Sarımsak kg 190; Maydanoz 15; Marul 30; Ispanak kg 48`,
  Kuru: `Pirinç 1 kg 78; Bulgur 1 kg 44; Kırmızı Mercimek kg 62; Yeşil Mercimek kg 74; Nohut kg 82; Kuru Fasulye kg 105;
    Burgu Makarna 500 g 21.5; Spagetti 500 g 21.5; Şehriye 500 g 21.5; Un 2 kg 58; Toz Şeker 1 kg 49.5; Küp Şeker 750 g 52;
    Tuz 750 g 16; İrmik 500 g 26; Ayçiçek Yağı 1 L 98; Ayçiçek Yağı 5 L 435; Zeytinyağı 1 L 345; Domates Salçası 830 g 69;
    Biber Salçası 650 g 92; Sirke 500 ml 28; Ketçap 56; Mayonez 72; Ton Balığı 160 g 86; Bezelye Konservesi 39;
    Pul Biber 50 g 27; Karabiber 50 g 46; Kuru Nane 19; Kabartma Tozu 4.5; Hazır Çorba 24; Turşu 680 g 64`,
  Atıştırmalık: `Çikolatalı Gofret 15; Sütlü Çikolata 45; Bitter Çikolata 49; Bisküvi 22; Kremalı Bisküvi 18; Kek 14;
    Çubuk Kraker 10; Patates Cipsi 48; Mısır Cipsi 46; Sakız 3; Lolipop 7.5; Jelibon 28; Ay Çekirdeği kg 180;
    Leblebi kg 220; Fındık İçi kg 720; Ceviz İçi kg 640; Kuru Kayısı kg 420; Kuru İncir kg 460; Lokum kg 280; Dondurma 40`,
  Temizlik: `Bulaşık Deterjanı 64; Çamaşır Deterjanı 4 kg 289; Yumuşatıcı 118; Çamaşır Suyu 49; Yüzey Temizleyici 72;
    Sıvı Sabun 54; Kalıp Sabun 22; Şampuan 129; Diş Macunu 89; Diş Fırçası 45; Tuvalet Kâğıdı 12'li 159; Kâğıt Havlu 6'lı 109;
    Peçete 29; Islak Mendil 34; Çöp Poşeti 32; Sünger 18; Kolonya 95; Çakmak 15; Kalem Pil 2'li 48; Ampul 65; Kibrit 5; Mum 12; Streç Film 44; Alüminyum Folyo 58; Tıraş Bıçağı 26`,
};

/** Every seventh product has no cost yet, bread and produce have no barcode, and small drinks come by the case. */
export const sampleGoods = ({ below, newId }: Dice): ProductDraft[] =>
  Object.entries(SHELVES)
    .flatMap(([category, text]) => text.split(/;\s*/).map((entry) => ({ category, entry })))
    .map(({ category, entry }, index) => {
      const [, name = '', weighed, lira] = /^(.+?)((?<!\d) kg)? ([\d.]+)$/.exec(entry) ?? [];
      const salePrice = Math.round(Number(lira) * 100);
      const loose = Boolean(weighed) || category === 'Fırın' || category === 'Manav';
      const byCase = ['Maden Suyu', 'Kola 330 ml', 'Gazoz 250 ml'].includes(name);
      return {
        ...PLAIN_PRODUCT,
        id: newId(),
        name,
        category,
        salePrice,
        unit: weighed ? 'kg' : 'piece',
        codes: loose ? [] : [barcodeOf(index)],
        pack: byCase ? { size: 24 * ONE, price: 22 * salePrice, code: `1${barcodeOf(index)}` } : null,
        costPrice: index % 7 === 6 ? null : Math.round((salePrice * (68 + below(15))) / 1000) * 10,
        startingQuantity: (index < 12 ? 200 : 12 + below(60)) * ONE,
      };
    });
