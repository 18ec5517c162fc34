package billing

import (
	"cmp"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

type recordResult struct {
	// ownerID is uuid.Nil while no account has claimed the purchase.
	ownerID         uuid.UUID
	affectedUserIDs []uuid.UUID
}

// recordReport merges report into its purchase and decides the owner.
func recordReport(tx *gorm.DB, storeID StoreID, report Report, submitterID uuid.UUID) (recordResult, error) {
	// One report can change two purchases and three users. Reports are rare, so a single lock orders them all.
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended('billing', 0))").Error; err != nil {
		return recordResult{}, err
	}
	var isNewest bool
	previousOwnerID, err := updatePurchase(tx, storeID, report.PurchaseID, func(p *purchase) { isNewest = p.mergeReport(report) })
	if err != nil {
		return recordResult{}, err
	}
	var replacedOwnerID uuid.UUID
	if report.ReplacedPurchaseID != "" {
		replacedOwnerID, err = updatePurchase(tx, storeID, report.ReplacedPurchaseID, func(p *purchase) { p.IsReplaced = true })
		if err != nil {
			return recordResult{}, err
		}
	}
	var buyer struct{ ID uuid.UUID }
	if err := tx.Table("users").Select("id").Where("id = ?", report.AccountID).Find(&buyer).Error; err != nil {
		return recordResult{}, err
	}

	ownerID := cmp.Or(previousOwnerID, buyer.ID, replacedOwnerID, submitterID)
	// Apple keeps the purchase ID when one Apple account subscribes again for a different Leadline account.
	if isNewest && buyer.ID != uuid.Nil {
		ownerID = buyer.ID
	}
	if ownerID != previousOwnerID {
		if err := tx.Save(&purchaseOwner{Store: storeID, PurchaseID: report.PurchaseID, UserID: ownerID}).Error; err != nil {
			return recordResult{}, err
		}
	}
	userIDs := slices.DeleteFunc([]uuid.UUID{previousOwnerID, ownerID, replacedOwnerID}, func(id uuid.UUID) bool { return id == uuid.Nil })
	return recordResult{ownerID: ownerID, affectedUserIDs: slices.Compact(userIDs)}, nil
}

// updatePurchase applies change to a purchase, which it creates if needed, and returns its owner or uuid.Nil.
func updatePurchase(tx *gorm.DB, storeID StoreID, purchaseID string, change func(*purchase)) (uuid.UUID, error) {
	stored := purchase{Store: storeID, ID: purchaseID}
	if err := tx.Where("store = ? AND id = ?", storeID, purchaseID).Find(&stored).Error; err != nil {
		return uuid.Nil, err
	}
	change(&stored)
	if err := tx.Save(&stored).Error; err != nil {
		return uuid.Nil, err
	}
	var owner purchaseOwner
	err := tx.Where("store = ? AND purchase_id = ?", storeID, purchaseID).Find(&owner).Error
	return owner.UserID, err
}

func listPurchases(tx *gorm.DB, userID uuid.UUID) ([]purchase, error) {
	var purchases []purchase
	err := tx.Where("(store, id) IN (SELECT store, purchase_id FROM purchase_owners WHERE user_id = ?)", userID).Find(&purchases).Error
	return purchases, err
}
