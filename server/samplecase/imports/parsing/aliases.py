"""Headers that other spreadsheets use. Letter case, spaces and punctuation are ignored.

Where several columns match one field, the earliest alias wins. A header that is listed under two
fields takes the second when a better column has the first.
"""

from samplecase.imports.fields import Field

NAMES_IN_A_LANGUAGE = (
    "english name, name en, name english, 中文名称, 中文品名, 中文名, "
    "chinese name, name cn, name zh, name chinese, 英文名称, 英文品名, 英文名"
)

FIELD_ALIASES = {
    Field.PRODUCT_CODE: (
        "product code, handle, url handle, spu, spu code, spu编码, style no, style number, "
        "style code, style #, 款号, 款式编码, product no, product number, product #, item no, "
        "item number, item code, item #, article no, article number, article code, art no, "
        "art nr, part no, part number, part #, catalog no, catalogue no, cat no, stock code, "
        "产品编号, 产品编码, 产品代码, 产品货号, 商品编号, 商品编码, 商品代码, 商品货号, 货号, "
        "货品编号, 物料编码, 物料编号, 存货编码, 料号, 貨號, 產品編號, code, ref, ref no, "
        "reference, model no, model number, model #, model, 产品型号, 型号, 型號, 编码, "
        "internal reference, product id, item id, 编号, style"
    ),
    Field.NAME: (
        "name, product name, item name, title, product title, article name, style name, "
        "product service name, goods name, commodity name, "
        "产品名称, 商品名称, 品名, 名称, 货品名称, 物料名称, 存货名称, 商品名, 商品标题, 名稱, "
        f"產品名稱, {NAMES_IN_A_LANGUAGE}, product, commodity, item, article, 产品, 商品, 标题"
    ),
    Field.SECONDARY_NAME: (
        f"secondary name, second name, local name, 第二名称, 副名称, 别名, {NAMES_IN_A_LANGUAGE}"
    ),
    Field.CATEGORY_LIST: "categories",
    Field.CATEGORY: (
        "category, category path, main category, product category, product type, type, "
        "product group, item group, 分类, 类别, 商品分类, 产品分类, 商品类别, 产品类别, 一级分类, "
        "大类, 品类, 类目, 存货分类, 分類, "
        "department, product line, group, collection, series, 系列"
    ),
    Field.SUBCATEGORY: "subcategory, subgroup, 二级分类, 三级分类, 子分类, 中类, 小类",
    Field.DESCRIPTION: (
        "description, body html, product description, item description, long description, "
        "sales description, description of goods, short description, "
        "desc, details, 描述, 产品描述, 商品描述, "
        "产品说明, 产品介绍, 商品详情, 详情, 简介, 说明"
    ),
    Field.TAGS: "tags, tag, labels, keywords, 标签, 商品标签",
    Field.UNIT: (
        "unit, uom, u/m, unit of measure, sales unit, 单位, 基本单位, 计量单位, 销售单位, "
        "主计量单位, 單位"
    ),
    Field.MIN_BATCH: (
        "minimum batch, min batch, order multiple, case pack, 最小批量, 最小销售批量, 起批量, "
        "moq, minimum order quantity, minimum order, min order qty, min order, min qty, "
        "起订量, 最小起订量, 起订数量, 起订, 起批, 最低起订量"
    ),
    Field.RELATED_CODES: (
        "related codes, related products, upsells, cross sells, 关联产品, 相关产品, 关联产品编码"
    ),
    Field.IMAGES: (
        "images, image, image src, image url, image link, image file, image name, main image, "
        "variant image, variant image url, product image, product image url, photos, photo, "
        "product photo, pictures, picture, pic, 图片, 产品图片, 商品图片, 图片链接, 主图, "
        "照片, 圖片"
    ),
    Field.SKU_CODE: (
        "sku code, sku, variant sku, sku no, sku number, sku #, item sku, variant code, sku编码, "
        "sku编号, 规格编码, 商家编码, sku id, item no, item number, item code, 货号, 商品编码"
    ),
    Field.SKU_NAME: "sku name, variant name, variant title, sku名称",
    Field.BARCODE: (
        "barcode, variant barcode, gtin, ean, ean 13, ean code, upc, upc code, ean upc, upc ean, "
        "gtin upc ean or isbn, isbn, 条码, 条形码, 商品条码, 商品条形码, 国际条码, 基本条码, 條碼"
    ),
    Field.CURRENCY: "currency, currency code, curr, 币种, 币别, 货币",
    Field.PARENT: "parent, parent sku, parent code, 父级",
    Field.ROW_ID: "row id, id",
    Field.GROUP_MEMBERS: "grouped products",
}

# A price header can also name a currency and a quantity.
PRICE_ALIASES = (
    "new price, 新价格, 新单价, price, unit price, variant price, regular price, selling price, "
    "sales price, sell price, 销售价, 销售价格, 销售单价, 售价, 单价, 价格, 报价, 价, 單價, 價格, "
    "wholesale price, wholesale, trade price, trade, dealer price, dealer, distributor price, "
    "经销价, 批发价, fob, exw, cif, 出厂价, "
    "list price, base price, net price, retail price, retail, rrp, msrp, 零售价, 建议零售价, "
    "吊牌价, sales price rate, sale price"
)

# The header becomes the attribute's name.
ATTRIBUTE_ALIASES = (
    "color, colour, size, material, finish, capacity, flavor, flavour, scent, variant, spec, "
    "specification, 颜色, 尺寸, 尺码, 规格, 规格型号, 规格名称, 产品规格, 商品规格, 产品尺寸, "
    "colorway, colourway, fragrance, dimensions, "
    "variation name, variation, 材质, 容量, 口味, 款式, 顏色, 規格"
)

# What the company pays must never reach a client, so a header with one of these is not matched.
COST_WORDS = ("cost", "purchase", "buy", "supplier", "成本", "进货", "进价", "采购", "進價")
