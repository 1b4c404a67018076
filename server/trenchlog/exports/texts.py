from trenchlog.translation import Catalogue

CATALOGUE = Catalogue("trenchlog.exports")
